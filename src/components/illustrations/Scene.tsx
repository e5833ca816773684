import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { SceneName } from '@/modules/course/data/schema';

import { BazaarScene } from './scenes/BazaarScene';
import { CappadociaScene } from './scenes/CappadociaScene';
import { CaravanScene } from './scenes/CaravanScene';
import { CarpetScene } from './scenes/CarpetScene';
import { CatsScene } from './scenes/CatsScene';
import { CoastScene } from './scenes/CoastScene';
import { CoffeeScene } from './scenes/CoffeeScene';
import { DervishScene } from './scenes/DervishScene';
import { FerryScene } from './scenes/FerryScene';
import { FestivalScene } from './scenes/FestivalScene';
import { FortressScene } from './scenes/FortressScene';
import { HamamScene } from './scenes/HamamScene';
import { HighlandsScene } from './scenes/HighlandsScene';
import { HouseScene } from './scenes/HouseScene';
import { IstanbulScene } from './scenes/IstanbulScene';
import { ManuscriptScene } from './scenes/ManuscriptScene';
import { MealScene } from './scenes/MealScene';
import { MosqueScene } from './scenes/MosqueScene';
import { MusicScene } from './scenes/MusicScene';
import { PressScene } from './scenes/PressScene';
import { RuinsScene } from './scenes/RuinsScene';
import { ShadowTheatreScene } from './scenes/ShadowTheatreScene';
import { TeaScene } from './scenes/TeaScene';
import { TilesScene } from './scenes/TilesScene';
import { TrainScene } from './scenes/TrainScene';
import { VillageScene } from './scenes/VillageScene';

const SCENES: Record<SceneName, ComponentType> = {
  bazaar: BazaarScene,
  cappadocia: CappadociaScene,
  caravan: CaravanScene,
  carpet: CarpetScene,
  cats: CatsScene,
  coast: CoastScene,
  coffee: CoffeeScene,
  dervish: DervishScene,
  ferry: FerryScene,
  festival: FestivalScene,
  fortress: FortressScene,
  hamam: HamamScene,
  highlands: HighlandsScene,
  house: HouseScene,
  istanbul: IstanbulScene,
  manuscript: ManuscriptScene,
  meal: MealScene,
  mosque: MosqueScene,
  music: MusicScene,
  press: PressScene,
  ruins: RuinsScene,
  shadowTheatre: ShadowTheatreScene,
  tea: TeaScene,
  tiles: TilesScene,
  train: TrainScene,
  village: VillageScene,
};

/** A decorative full-width picture with an aspect ratio of 2:1. */
export function Scene({ name }: { name: SceneName }) {
  const SceneShapes = SCENES[name];
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" viewBox="0 0 400 200" preserveAspectRatio="xMidYMid slice">
        <SceneShapes />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: '100%', aspectRatio: 2, borderRadius: 24, overflow: 'hidden' },
});
