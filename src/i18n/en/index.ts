import analysis from './analysis';
import brief from './brief';
import callForm from './callForm';
import common from './common';
import compare from './compare';
import curling from './curling';
import editor from './editor';
import estimates from './estimates';
import playbook from './playbook';
import settings from './settings';
import shot from './shot';
import situationList from './situationList';

export default {
  ...common,
  ...curling,
  ...editor,
  ...estimates,
  ...settings,
  ...shot,
  analysis,
  brief,
  callForm,
  compare,
  playbook,
  situationList,
};
