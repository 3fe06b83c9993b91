- prompt: What is the best thing to do first with a new chapter?
  options:
  - Look over its headings and summary
  - Copy out its opening paragraph
  - Look up every word that is new to you
  - Underline each definition
  correctIndex: 0
  explanation: A quick view of the whole helps you to place the details.
- prompt: A sentence begins with "However". What should you expect?
  options:
  - A contrast or an exception
  - An example of the last point
  - A repeat of the same idea
  - A list of causes
  correctIndex: 0
  explanation: The word warns that the argument is about to turn.
- prompt: Which unknown word is most worth looking up?
  options:
  - One used once in a side story
  - The longest one on the page
  - One in bold that keeps appearing
  - One whose meaning you can easily guess
  correctIndex: 2
  explanation: A repeated, highlighted word is probably central to the topic.
- prompt: Why write questions beside your notes?
  options:
  - So that the page looks full
  - So that you can skip the lesson
  - So that the teacher can mark them
  - So that the notes can be used to test yourself
  correctIndex: 3
  explanation: Covering the notes and answering the questions turns revision into recall.
- prompt: You can copy a sentence but cannot put it in your own words. What does that show?
  options:
  - It is not important
  - You do not understand it yet
  - You have learnt it well
  - It needs to be copied again
  correctIndex: 1
  explanation: Restating an idea is possible only when you have grasped its meaning.
