export { ConversationListScreen as default } from '@/modules/conversation/ui/ConversationListScreen';
