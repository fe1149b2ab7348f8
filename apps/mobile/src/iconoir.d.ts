// Iconoir exports only its barrel, which adds 3 MB to the bundle. A path in tsconfig.json reaches each icon's own file.
declare module 'iconoir/*' {
  import type { ComponentType } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const Glyph: ComponentType<SvgProps>;
  export default Glyph;
}
