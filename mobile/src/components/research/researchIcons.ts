import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

export const RESEARCH_ICONS = {
  screener: SlidersHorizontal,
  compare: GitCompareArrows,
  valuation: Scale,
  healthCheck: Stethoscope,
};
