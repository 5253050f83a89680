// Icons are imported one by one: the package root would add every icon to the bundle.
import Activity from 'lucide-react-native/icons/activity';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Asterisk from 'lucide-react-native/icons/asterisk';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Braces from 'lucide-react-native/icons/braces';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hexagon from 'lucide-react-native/icons/hexagon';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Merge from 'lucide-react-native/icons/merge';
import Minus from 'lucide-react-native/icons/minus';
import Network from 'lucide-react-native/icons/network';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import Shield from 'lucide-react-native/icons/shield';
import Split from 'lucide-react-native/icons/split';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wifi from 'lucide-react-native/icons/wifi';
import Workflow from 'lucide-react-native/icons/workflow';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, ICON_STROKE_WIDTH } from '@/config/theme';

/** Includes an icon for each calculator id and each related-link kind. */
const ICONS = {
  activity: Activity,
  alert: CircleAlert,
  arrowRight: ArrowRight,
  bookmark: Bookmark,
  braces: Braces,
  calculator: Calculator,
  calendar: Calendar,
  card: Layers,
  check: Check,
  checkboxOff: Square,
  checkboxOn: SquareCheck,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  circleCheck: CircleCheck,
  clock: Clock,
  close: X,
  copy: Copy,
  crosshair: Crosshair,
  gauge: Gauge,
  globe: Globe,
  home: House,
  info: Info,
  ipv6: Hexagon,
  journal: NotebookPen,
  lightbulb: Lightbulb,
  lock: Lock,
  mask: Asterisk,
  minus: Minus,
  mtu: Ruler,
  playbook: Route,
  plus: Plus,
  question: GraduationCap,
  recipe: SquareTerminal,
  restart: RotateCcw,
  search: Search,
  server: Server,
  shield: Shield,
  star: Star,
  subnet: Network,
  supernet: Merge,
  swap: ArrowLeftRight,
  tools: Wrench,
  trash: Trash,
  undo: Undo2,
  vlsm: Split,
  warning: TriangleAlert,
  wifi: Wifi,
  workflow: Workflow,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control around an icon carries the label. */
export const Icon = memo(function IconView({
  name,
  size = 20,
  color = 'textMuted',
  isFilled,
}: IconProps) {
  const LucideIcon = ICONS[name];
  return (
    <LucideIcon
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={ICON_STROKE_WIDTH}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
