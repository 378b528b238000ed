import account from "./account.json";
import auth from "./auth.json";
import capture from "./capture.json";
import common from "./common.json";
import credits from "./credits.json";
import discovery from "./discovery.json";
import drafting from "./drafting.json";
import editor from "./editor.json";
import findings from "./findings.json";
import fto from "./fto.json";
import home from "./home.json";
import mockExam from "./mockExam.json";
import plans from "./plans.json";
import projects from "./projects.json";
import runs from "./runs.json";
import strategy from "./strategy.json";
import translation from "./translation.json";

export default {
  account,
  auth,
  capture,
  common,
  credits,
  discovery,
  drafting,
  editor,
  findings,
  fto,
  home,
  mockExam,
  plans,
  projects,
  runs,
  strategy,
  translation,
};
