@import 'frame.css';
@import 'home.css';
@import 'list.css';
@import 'restaurant.css';
