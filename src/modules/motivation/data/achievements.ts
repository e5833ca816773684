import type { Achievement } from '@/modules/course/data/schema';
import achievementsJson from '@content/achievements.json';

export const ACHIEVEMENTS = achievementsJson as Achievement[];
