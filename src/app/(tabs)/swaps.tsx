export { SwapsScreen as default } from '@/features/swaps/swaps-screen';
