@import './fonts.css';
@import './tokens.css';
@import './layout.css';
@import './controls.css';
@import './panel.css';
@import './dialogs.css';
