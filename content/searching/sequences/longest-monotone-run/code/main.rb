# Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
# Wejście: n, a potem n liczb.
# Wyjście: długość podciągu, a pod nią jego elementy.

# Zwraca początek i długość najdłuższej serii.
def find_longest_run(values)
  best_start = 0
  best_length = 0
  start = 0
  values.each_with_index do |value, i|
    # Element mniejszy od poprzednika otwiera nową serię.
    start = i if i.positive? && value < values[i - 1]
    # Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
    length = i - start + 1
    if length > best_length
      best_start = start
      best_length = length
    end
  end
  [best_start, best_length]
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.first(count)
  start, length = find_longest_run(values)
  puts length
  puts values[start, length].join(" ")
end

main if __FILE__ == $PROGRAM_NAME
