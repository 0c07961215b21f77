export { Path, Svg } from './icon-shapes.web'
