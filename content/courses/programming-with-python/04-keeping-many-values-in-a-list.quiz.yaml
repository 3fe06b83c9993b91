- prompt: If prices = [30, 50, 70, 90], what is prices[1]?
  options:
  - '30'
  - '70'
  - '90'
  - '50'
  correctIndex: 3
  explanation: Counting starts at zero, so index 1 is one step from the start.
- prompt: A list has six items. What is the index of its last item?
  options:
  - '5'
  - '6'
  - '7'
  - '0'
  correctIndex: 0
  explanation: The six indexes run from 0 to 5.
- prompt: If sizes = [4, 6], what is the list after sizes.append(2)?
  options:
  - '[4, 6, 2]'
  - '[2, 4, 6]'
  - '[6, 8]'
  - '[4, 2]'
  correctIndex: 0
  explanation: Appending adds one item at the end and does not sort.
- prompt: Which expression gives the average of a list called marks?
  options:
  - len(marks) / sum(marks)
  - max(marks) / 2
  - sum(marks) / len(marks)
  - sum(marks) / marks[-1]
  correctIndex: 2
  explanation: An average is the total divided by the number of items.
- prompt: What does sorted(marks) do?
  options:
  - Rearranges the original list
  - Gives a new list in rising order
  - Removes repeated marks
  - Gives the smallest mark
  correctIndex: 1
  explanation: The result is a separate list, and the original keeps its order.
