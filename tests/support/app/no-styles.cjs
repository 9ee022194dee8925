// Only Metro can compile the style sheet, so class names have no effect in screen tests.
module.exports = {};
