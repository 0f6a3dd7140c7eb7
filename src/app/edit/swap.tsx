export { SwapForm as default } from '@/features/swaps/swap-form';
