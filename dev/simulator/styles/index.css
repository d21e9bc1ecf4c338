@import './fonts.css';
@import './layout.css';
@import './controls.css';
@import './panel.css';
@import './dialogs.css';
