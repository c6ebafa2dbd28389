import brief from './brief';
import callForm from './callForm';
import common from './common';
import compare from './compare';
import curling from './curling';
import editor from './editor';
import situationList from './situationList';

export default {
  ...common,
  ...curling,
  ...editor,
  brief,
  callForm,
  compare,
  situationList,
};
