- prompt: You have read a section once and have ten minutes left. What will help you remember it best?
  options:
  - Reading it twice more
  - Copying it out neatly
  - Underlining all of the important sentences
  - Writing what you recall, then checking
  correctIndex: 3
  explanation: Producing the ideas from memory strengthens them and shows what is missing.
- prompt: Why can rereading give false confidence?
  options:
  - A familiar page feels like a known page
  - It makes the eyes too tired
  - It takes too little time
  - Books often contain mistakes
  correctIndex: 0
  explanation: You recognise the words without having to produce them.
- prompt: Why must you open the book after recalling?
  options:
  - To rest your memory
  - To count the pages that are left
  - To correct errors and find gaps
  - To learn the exact wording
  correctIndex: 2
  explanation: Without a check, you might keep practising a wrong or incomplete answer.
- prompt: Recalling a topic feels slow and difficult. What does this usually mean?
  options:
  - The method does not suit you
  - You should go back to only reading
  - The practice is doing useful work
  - The topic is beyond you
  correctIndex: 2
  explanation: The effort of searching your memory is part of what strengthens it.
- prompt: Which of these is retrieval practice?
  options:
  - Tracing a diagram from the book
  - Drawing a diagram from memory
  - Watching a video of the diagram
  - Photographing the diagram
  correctIndex: 1
  explanation: Only this one makes you produce the information without seeing it.
