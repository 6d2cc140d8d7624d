import { colors } from '@/constants/theme';

/** Each screen draws its own header. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.canvas },
};
