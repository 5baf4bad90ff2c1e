import { toHalfInch } from "../../../core/terrain/geometry";
import { t } from "../../i18n";

export const formatInches = (inches: number) => t("terrain.inches", { inches: toHalfInch(inches) });
