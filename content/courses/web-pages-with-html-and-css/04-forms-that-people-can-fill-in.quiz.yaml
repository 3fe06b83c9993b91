- prompt: A label has for="town". What must its input have for the two to be tied together?
  options:
  - id="town"
  - name="town"
  - type="town"
  - placeholder="town"
  correctIndex: 0
  explanation: The for attribute always refers to an element's id.
- prompt: Which input type suits a phone number?
  options:
  - number
  - tel
  - date
  - checkbox
  correctIndex: 1
  explanation: It brings up a telephone keypad and accepts a plus sign or a leading zero.
- prompt: One answer never reaches the server, although the others do. What is its input probably missing?
  options:
  - A placeholder
  - A max attribute
  - A closing tag
  - A name attribute
  correctIndex: 3
  explanation: Answers are sent under their names, so a box with no name is left out.
- prompt: A number box has min="2" and max="5". Which entry is accepted?
  options:
  - '1'
  - '6'
  - '5'
  - '0'
  correctIndex: 2
  explanation: The limits themselves are allowed, along with the numbers between them.
- prompt: Your form looks right. What else is needed before you can receive orders?
  options:
  - A larger button in a bright colour
  - A table to hold the answers
  - A hint inside every box
  - A server program to accept the answers
  correctIndex: 3
  explanation: HTML collects and sends answers but cannot store them.
