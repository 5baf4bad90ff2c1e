export { TerrainScreen as default } from "../../../views/terrain/TerrainScreen";
