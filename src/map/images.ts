import above from '../../assets/map/above.png';
import arrowAbove from '../../assets/map/arrow-above.png';
import arrowBelow from '../../assets/map/arrow-below.png';
import arrowNone from '../../assets/map/arrow-none.png';
import arrowRotor from '../../assets/map/arrow-rotor.png';
import below from '../../assets/map/below.png';
import headAbove from '../../assets/map/head-above.png';
import headBelow from '../../assets/map/head-below.png';
import headNone from '../../assets/map/head-none.png';
import headRotor from '../../assets/map/head-rotor.png';
import rotor from '../../assets/map/rotor.png';
import turbine from '../../assets/map/turbine.png';
import vantage from '../../assets/map/vantage.png';

/** Drawn at three times their size, by the names that the layers use. */
export const MAP_IMAGES = {
  above,
  below,
  rotor,
  'arrow-above': arrowAbove,
  'arrow-below': arrowBelow,
  'arrow-none': arrowNone,
  'arrow-rotor': arrowRotor,
  'head-above': headAbove,
  'head-below': headBelow,
  'head-none': headNone,
  'head-rotor': headRotor,
  turbine,
  vantage,
};
