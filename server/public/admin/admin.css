@import 'frame.css';
@import 'controls.css';
@import 'content.css';
@import 'menus.css';
