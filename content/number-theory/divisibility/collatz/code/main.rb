# Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
# Wejście: dodatnia liczba całkowita n.
# Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.

def compute_next_term(term)
  term.even? ? term / 2 : 3 * term + 1
end

def collatz_sequence(start)
  terms = [start]
  terms << compute_next_term(terms.last) until terms.last == 1
  terms
end

def find_longest_sequence(n)
  step_counts = Array.new(n + 1, 0)
  best_start = 1
  (2..n).each do |start|
    term = start
    step_count = 0
    while term >= start
      term = compute_next_term(term)
      step_count += 1
    end
    # Wyniki liczb mniejszych od start są już w tablicy.
    step_counts[start] = step_count + step_counts[term]
    best_start = start if step_counts[start] > step_counts[best_start]
  end
  [best_start, step_counts[best_start]]
end

def main
  n = $stdin.read.to_i
  terms = collatz_sequence(n)
  puts terms.join(' ')
  puts terms.size - 1
  puts find_longest_sequence(n).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
