- prompt: Which of these answers explains, and does not only describe?
  options:
  - Prices rose sharply between May and August
  - Prices rose because the harvest failed
  - Prices were highest in July
  - Prices rose and then fell
  correctIndex: 1
  explanation: It gives a cause, while the others say only what happened.
- prompt: A question says, "State one use of copper. (1 mark)" What should you write?
  options:
  - A few words naming a single use
  - A paragraph on how it is mined
  - Every use that you can remember
  - An introduction and a conclusion
  correctIndex: 0
  explanation: More writing cannot earn more than the one mark and uses up time.
- prompt: What must an answer to an "evaluate" question include?
  options:
  - Only the points that you agree with
  - A list of definitions
  - As many dates as possible
  - A judgement after weighing both sides
  correctIndex: 3
  explanation: To evaluate is to consider the evidence and reach a conclusion.
- prompt: Why show your working in a calculation?
  options:
  - The method can earn marks despite a slip
  - Longer answers always score more
  - It replaces the need for units
  - Examiners ignore the final answer
  correctIndex: 0
  explanation: An examiner can reward correct steps only if they are on the page.
- prompt: The essay question differs from the one that you prepared. What should you do?
  options:
  - Write the prepared essay unchanged
  - Make a new plan using the facts that fit
  - Write all that you know about the whole topic
  - Copy the question and move on
  correctIndex: 1
  explanation: Only material that answers the actual question gains marks.
