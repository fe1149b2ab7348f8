import Calendar from 'iconoir/Calendar';
import Camera from 'iconoir/Camera';
import ChatBubbleQuestion from 'iconoir/ChatBubbleQuestion';
import Check from 'iconoir/Check';
import Clock from 'iconoir/Clock';
import ClockRotateRight from 'iconoir/ClockRotateRight';
import Crown from 'iconoir/Crown';
import Cutlery from 'iconoir/Cutlery';
import EditPencil from 'iconoir/EditPencil';
import Flash from 'iconoir/Flash';
import FlashOff from 'iconoir/FlashOff';
import FrameAltEmpty from 'iconoir/FrameAltEmpty';
import HelpCircle from 'iconoir/HelpCircle';
import HomeSimple from 'iconoir/HomeSimple';
import InfoCircle from 'iconoir/InfoCircle';
import Language from 'iconoir/Language';
import Lock from 'iconoir/Lock';
import MagicWand from 'iconoir/MagicWand';
import MediaImage from 'iconoir/MediaImage';
import Minus from 'iconoir/Minus';
import NavArrowDown from 'iconoir/NavArrowDown';
import NavArrowLeft from 'iconoir/NavArrowLeft';
import NavArrowRight from 'iconoir/NavArrowRight';
import NavArrowUp from 'iconoir/NavArrowUp';
import OpenBook from 'iconoir/OpenBook';
import Page from 'iconoir/Page';
import PageSearch from 'iconoir/PageSearch';
import Plus from 'iconoir/Plus';
import Prohibition from 'iconoir/Prohibition';
import Refresh from 'iconoir/Refresh';
import Search from 'iconoir/Search';
import Server from 'iconoir/Server';
import Settings from 'iconoir/Settings';
import SmartphoneDevice from 'iconoir/SmartphoneDevice';
import Sparks from 'iconoir/Sparks';
import SunLight from 'iconoir/SunLight';
import Trash from 'iconoir/Trash';
import Undo from 'iconoir/Undo';
import Upload from 'iconoir/Upload';
import WarningTriangle from 'iconoir/WarningTriangle';
import WifiOff from 'iconoir/WifiOff';
import Xmark from 'iconoir/Xmark';
import ZoomIn from 'iconoir/ZoomIn';
import ZoomOut from 'iconoir/ZoomOut';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette, type ColorName } from '../theme';

const GLYPHS = {
  ask: ChatBubbleQuestion,
  back: NavArrowLeft,
  calendar: Calendar,
  camera: Camera,
  check: Check,
  clock: Clock,
  close: Xmark,
  collapse: NavArrowUp,
  crown: Crown,
  cutlery: Cutlery,
  edit: EditPencil,
  excluded: Prohibition,
  expand: NavArrowDown,
  flash: Flash,
  flashOff: FlashOff,
  forward: NavArrowRight,
  frame: FrameAltEmpty,
  help: HelpCircle,
  history: ClockRotateRight,
  home: HomeSimple,
  info: InfoCircle,
  language: Language,
  library: MediaImage,
  lock: Lock,
  menu: Page,
  minus: Minus,
  offline: WifiOff,
  phone: SmartphoneDevice,
  plus: Plus,
  recipes: OpenBook,
  retry: Refresh,
  scan: PageSearch,
  search: Search,
  server: Server,
  settings: Settings,
  sparks: Sparks,
  sun: SunLight,
  trash: Trash,
  undo: Undo,
  upload: Upload,
  wand: MagicWand,
  warning: WarningTriangle,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: whatever holds it carries the words. */
export function Icon({ name, size = 20, color = 'ink' }: Props): ReactElement {
  const Glyph = GLYPHS[name];
  return (
    <Glyph aria-hidden width={size} height={size} strokeWidth={2} color={usePalette()[color]} style={styles.icon} />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
