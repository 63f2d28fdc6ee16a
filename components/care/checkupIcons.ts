import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlaskRound from 'lucide-react-native/icons/flask-round';
import Microscope from 'lucide-react-native/icons/microscope';
import ScanHeart from 'lucide-react-native/icons/scan-heart';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { CheckupType } from '../../types/care';
import type { IconComponent } from '../Icon';

export const CHECKUP_ICONS: Record<CheckupType, IconComponent> = {
  cervical: Microscope,
  breast: ScanHeart,
  prostate: Stethoscope,
  skin: ScanSearch,
  bowel: FlaskRound,
  vaccination: Syringe,
  sti: TestTube,
  other: ClipboardCheck,
};
