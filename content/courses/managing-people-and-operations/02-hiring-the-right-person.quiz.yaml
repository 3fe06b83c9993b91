- prompt: A helper would cost 3,000 a month in all. Each extra sale leaves 20 after materials. How many extra sales pay for the helper?
  options:
  - '60'
  - '300'
  - '600'
  - '150'
  correctIndex: 3
  explanation: 'Divide the full cost by what each sale leaves: 3,000 ÷ 20 = 150.'
- prompt: What gives the best evidence that someone can sew well?
  options:
  - Hearing her say that she can
  - Seeing how smartly she dresses
  - Watching her sew a sample seam
  - Knowing that her mother is a tailor
  correctIndex: 2
  explanation: A task like the real job shows the skill directly.
- prompt: Why ask all candidates the same questions?
  options:
  - So the interviews end sooner
  - So their answers can be fairly compared
  - So they can prepare each other
  - So no notes are needed
  correctIndex: 1
  explanation: Different questions would give some people an easier test than others.
- prompt: Which interview question is likely to reveal the most?
  options:
  - Are you good with customers?
  - Do you agree that being polite is very important?
  - How did you handle your last angry customer?
  - Will you work hard for us?
  correctIndex: 2
  explanation: It asks for a real event and has no obvious correct reply.
- prompt: You decide to employ your cousin. What is the wisest arrangement?
  options:
  - No fixed pay, since he is family
  - Lighter rules to keep the peace at home
  - A spoken promise to his parents
  - The same written terms as other staff
  correctIndex: 3
  explanation: Clear and equal terms protect both the team and the family relationship.
