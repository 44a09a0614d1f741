// One by one, since Metro would bundle the whole set from its index.
import back from 'lucide-react-native/icons/arrow-left';
import trade from 'lucide-react-native/icons/arrow-left-right';
import swap from 'lucide-react-native/icons/arrow-up-down';
import bell from 'lucide-react-native/icons/bell';
import ringing from 'lucide-react-native/icons/bell-ring';
import learn from 'lucide-react-native/icons/book-open';
import calendar from 'lucide-react-native/icons/calendar-days';
import camera from 'lucide-react-native/icons/camera';
import chart from 'lucide-react-native/icons/chart-line';
import check from 'lucide-react-native/icons/check';
import forward from 'lucide-react-native/icons/chevron-right';
import circle from 'lucide-react-native/icons/circle';
import done from 'lucide-react-native/icons/circle-check';
import play from 'lucide-react-native/icons/circle-play';
import clock from 'lucide-react-native/icons/clock';
import card from 'lucide-react-native/icons/credit-card';
import document from 'lucide-react-native/icons/file-text';
import fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import globe from 'lucide-react-native/icons/globe';
import home from 'lucide-react-native/icons/house';
import id from 'lucide-react-native/icons/id-card';
import picture from 'lucide-react-native/icons/image';
import info from 'lucide-react-native/icons/info';
import list from 'lucide-react-native/icons/list';
import lock from 'lucide-react-native/icons/lock';
import more from 'lucide-react-native/icons/menu';
import chat from 'lucide-react-native/icons/message-circle';
import minus from 'lucide-react-native/icons/minus';
import phone from 'lucide-react-native/icons/phone';
import plus from 'lucide-react-native/icons/plus';
import repeat from 'lucide-react-native/icons/repeat';
import history from 'lucide-react-native/icons/rotate-ccw-clock';
import send from 'lucide-react-native/icons/send-horizontal';
import share from 'lucide-react-native/icons/share-2';
import shield from 'lucide-react-native/icons/shield-check';
import cart from 'lucide-react-native/icons/shopping-cart';
import filter from 'lucide-react-native/icons/sliders-horizontal';
import device from 'lucide-react-native/icons/smartphone';
import freeze from 'lucide-react-native/icons/snowflake';
import store from 'lucide-react-native/icons/store';
import off from 'lucide-react-native/icons/toggle-left';
import on from 'lucide-react-native/icons/toggle-right';
import warning from 'lucide-react-native/icons/triangle-alert';
import truck from 'lucide-react-native/icons/truck';
import user from 'lucide-react-native/icons/user-round';
import wallet from 'lucide-react-native/icons/wallet';
import offline from 'lucide-react-native/icons/wifi-off';
import close from 'lucide-react-native/icons/x';

export const icons = {
  back,
  bell,
  calendar,
  camera,
  card,
  cart,
  chart,
  chat,
  check,
  circle,
  clock,
  close,
  device,
  document,
  done,
  filter,
  fingerprint,
  forward,
  freeze,
  globe,
  history,
  home,
  id,
  info,
  learn,
  list,
  lock,
  minus,
  more,
  off,
  offline,
  on,
  phone,
  picture,
  play,
  plus,
  repeat,
  ringing,
  send,
  share,
  shield,
  store,
  swap,
  trade,
  truck,
  user,
  wallet,
  warning,
};
