import bold from '../../assets/fonts/Inter-Bold.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semibold from '../../assets/fonts/Inter-SemiBold.ttf';

export const FONT_FILES = { 'Inter-Regular': regular, 'Inter-SemiBold': semibold, 'Inter-Bold': bold };
