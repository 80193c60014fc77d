@import './base.css';
@import './layout.css';
@import './buttons.css';
@import './fields.css';
