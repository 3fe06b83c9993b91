title: Web pages with HTML and CSS
category: cs
order: 3
summary: Build a clear, light web page for a shop or school that works well on any phone.
icon: globe-outline
cover: teal
keywords: [websites, web design, web development]
