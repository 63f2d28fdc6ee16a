import Anchor from 'lucide-react-native/icons/anchor';
import Bandage from 'lucide-react-native/icons/bandage';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskRound from 'lucide-react-native/icons/flask-round';
import Pill from 'lucide-react-native/icons/pill';
import Pipette from 'lucide-react-native/icons/pipette';
import Shapes from 'lucide-react-native/icons/shapes';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Slash from 'lucide-react-native/icons/slash';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import Timer from 'lucide-react-native/icons/timer';
import Torus from 'lucide-react-native/icons/torus';
import type { Tone } from '../../theme/colors';
import type { DoseForm, SourceDetails, SourcePurpose, SourceType } from '../../types/source';
import type { IconComponent } from '../Icon';

const ICON_BY_FORM: Record<DoseForm, IconComponent> = {
  tablet: Tablets,
  capsule: Pill,
  gel: Pipette,
  spray: SprayCan,
  cream: Pipette,
  patch: Bandage,
  injection: Syringe,
  ring: Torus,
  implant: Slash,
  iud: Anchor,
  drops: Droplet,
  liquid: FlaskRound,
  session: Timer,
  other: Shapes,
};

const ICON_BY_TYPE: Partial<Record<SourceType, IconComponent>> = {
  pill: Pill,
  prep: ShieldCheck,
  pep: Shield,
  doxypep: ShieldPlus,
  postOp: Bandage,
};

const TONE_BY_PURPOSE: Record<SourcePurpose, Tone> = {
  contraception: 'accent',
  therapy: 'therapy',
  prevention: 'fertile',
  medication: 'therapy',
  postOp: 'therapy',
};

/** The `icon` and `tone` props of an IconTile or a ListCard. */
export const getSourceAppearance = ({
  type,
  form,
  purpose,
}: Pick<SourceDetails, 'type' | 'form' | 'purpose'>): { icon: IconComponent; tone: Tone } => ({
  icon: form === 'injection' ? Syringe : (ICON_BY_TYPE[type] ?? ICON_BY_FORM[form]),
  tone: TONE_BY_PURPOSE[purpose],
});
