import { checkApiBuild, checkPhoneBundles } from "./release/bundles";
import { checkAutolinking, checkPrebuild } from "./release/native";

checkApiBuild();
checkAutolinking();
checkPrebuild();
checkPhoneBundles();
