import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Droplet from 'lucide-react-native/icons/droplet';
import Feather from 'lucide-react-native/icons/feather';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Heart from 'lucide-react-native/icons/heart';
import type { IconComponent } from '../../components/Icon';
import type { Tone } from '../../theme/colors';
import type { ImportSource } from '../../types/imports';

export type SourceOption = ImportSource | 'rondel';

/** In the order of the list. */
export const SOURCE_APPEARANCE: Record<SourceOption, { icon: IconComponent; tone: Tone }> = {
  clue: { icon: CircleDashed, tone: 'fertile' },
  flo: { icon: Feather, tone: 'therapy' },
  appleHealth: { icon: Heart, tone: 'bleeding' },
  drip: { icon: Droplet, tone: 'change' },
  spreadsheet: { icon: FileSpreadsheet, tone: 'accent' },
  rondel: { icon: FileBraces, tone: 'appointment' },
};
