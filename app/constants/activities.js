import { ACTIVITY_LABELS } from '@activity-group-events/core/activityTypes.js';
import Baseball from 'lucide-react-native/icons/baseball';
import Basketball from 'lucide-react-native/icons/basketball';
import Bike from 'lucide-react-native/icons/bike';
import Bird from 'lucide-react-native/icons/bird';
import BowArrow from 'lucide-react-native/icons/bow-arrow';
import Bowling from 'lucide-react-native/icons/bowling';
import BoxingGlove from 'lucide-react-native/icons/boxing-glove';
import Camera from 'lucide-react-native/icons/camera';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import Compass from 'lucide-react-native/icons/compass';
import Dices from 'lucide-react-native/icons/dices';
import Disc from 'lucide-react-native/icons/disc';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Feather from 'lucide-react-native/icons/feather';
import Fish from 'lucide-react-native/icons/fish';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Football from 'lucide-react-native/icons/football';
import Footprints from 'lucide-react-native/icons/footprints';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import HandFist from 'lucide-react-native/icons/hand-fist';
import HockeyStick from 'lucide-react-native/icons/hockey-stick';
import IceSkate from 'lucide-react-native/icons/ice-skate';
import Kayak from 'lucide-react-native/icons/kayak';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Medal from 'lucide-react-native/icons/medal';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Music from 'lucide-react-native/icons/music';
import PersonArmsSpread from 'lucide-react-native/icons/person-arms-spread';
import PersonRunning from 'lucide-react-native/icons/person-running';
import PersonSwimming from 'lucide-react-native/icons/person-swimming';
import RugbyBall from 'lucide-react-native/icons/rugby-ball';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Shapes from 'lucide-react-native/icons/shapes';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Sprout from 'lucide-react-native/icons/sprout';
import Swords from 'lucide-react-native/icons/swords';
import TableTennis from 'lucide-react-native/icons/table-tennis';
import Target from 'lucide-react-native/icons/target';
import TennisBall from 'lucide-react-native/icons/tennis-ball';
import TentTree from 'lucide-react-native/icons/tent-tree';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import { hues } from '../styles/theme';

// An icon, a colour, the scene drawn on a cover that has no photo, and the types that share them.
const FAMILIES = [
  [Football, hues.green, 'pitch', 'soccer futsal gaelic_football handball'],
  [Basketball, hues.orange, 'pitch', 'basketball netball'],
  [Volleyball, hues.yellow, 'court', 'volleyball beach_volleyball dodgeball kickball roundnet'],
  [TennisBall, hues.lime, 'court', 'tennis padel pickleball squash racquetball'],
  [Feather, hues.lime, 'court', 'badminton'],
  [TableTennis, hues.coral, 'court', 'table_tennis'],
  [PersonRunning, hues.coral, 'track', 'running trail_running athletics parkour kabaddi'],
  [Medal, hues.yellow, 'track', 'triathlon'],
  [Footprints, hues.green, 'hills', 'walking hiking'],
  [Compass, hues.orange, 'hills', 'orienteering'],
  [Bike, hues.blue, 'track', 'cycling mountain_biking gravel_riding bmx'],
  [PersonSwimming, hues.ice, 'water', 'swimming open_water_swimming water_polo scuba_diving'],
  [Flower2, hues.lilac, 'rings', 'yoga pilates tai_chi meditation'],
  [Dumbbell, hues.coral, 'rings', 'strength_training weightlifting calisthenics bootcamp'],
  [PersonArmsSpread, hues.pink, 'rings', 'aerobics gymnastics cheerleading ballet'],
  [Mountain, hues.orange, 'hills', 'climbing bouldering mountaineering caving'],
  [TentTree, hues.green, 'hills', 'camping'],
  [Baseball, hues.coral, 'rings', 'baseball softball cricket'],
  [
    RugbyBall,
    hues.orange,
    'pitch',
    'rugby touch_rugby american_football flag_football australian_football',
  ],
  [HockeyStick, hues.teal, 'pitch', 'field_hockey ice_hockey floorball lacrosse hurling'],
  [Disc, hues.teal, 'pitch', 'ultimate disc_golf'],
  [LandPlot, hues.green, 'hills', 'golf'],
  [Bowling, hues.lilac, 'rings', 'bowling lawn_bowls petanque'],
  [Target, hues.coral, 'rings', 'darts billiards curling'],
  [BowArrow, hues.orange, 'rings', 'archery'],
  [Swords, hues.ice, 'rings', 'fencing'],
  [BoxingGlove, hues.coral, 'rings', 'boxing kickboxing muay_thai'],
  [HandFist, hues.orange, 'rings', 'judo karate taekwondo jiu_jitsu aikido capoeira wrestling'],
  [Kayak, hues.teal, 'water', 'rowing kayaking canoeing dragon_boat paddleboarding'],
  [Sailboat, hues.blue, 'water', 'sailing'],
  [WavesHorizontal, hues.blue, 'water', 'surfing windsurfing kitesurfing'],
  [Fish, hues.teal, 'water', 'fishing'],
  [MountainSnow, hues.ice, 'hills', 'skiing cross_country_skiing snowboarding'],
  [IceSkate, hues.ice, 'track', 'ice_skating'],
  [SportShoe, hues.pink, 'track', 'roller_skating roller_derby skateboarding'],
  [ChessKnight, hues.lilac, 'rings', 'chess horse_riding'],
  [Music, hues.pink, 'rings', 'dance salsa tango swing_dance hip_hop choir'],
  [Dices, hues.yellow, 'rings', 'board_games'],
  [Gamepad2, hues.lilac, 'rings', 'esports'],
  [Bird, hues.lime, 'hills', 'birdwatching'],
  [Camera, hues.blue, 'hills', 'photography'],
  [Sprout, hues.green, 'hills', 'gardening'],
];

const LOOKS = Object.fromEntries(
  FAMILIES.flatMap(([icon, color, scene, ids]) =>
    ids.split(' ').map((id) => [id, { icon, color, scene }]),
  ),
);

/** An activity type's label and look. Types newer than the app look like "Other". */
export const activityOf = (id) => ({
  id,
  label: ACTIVITY_LABELS[id] ?? ACTIVITY_LABELS.other,
  ...(LOOKS[id] ?? { icon: Shapes, color: hues.lilac, scene: 'rings' }),
});

export const ACTIVITIES = Object.keys(ACTIVITY_LABELS).map(activityOf);

/** Offered before the person searches or asks for all. */
export const COMMON_ACTIVITIES = [
  'soccer',
  'running',
  'tennis',
  'yoga',
  'basketball',
  'cycling',
  'volleyball',
  'padel',
  'hiking',
  'swimming',
  'climbing',
  'pickleball',
  'badminton',
  'dance',
];
