export { ConversationScreen as default } from '@/modules/conversation/ui/ConversationScreen';
