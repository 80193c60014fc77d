# Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

def comb_sort!(values)
  gap = values.size
  loop do
    # Dzielimy odstęp przez 1,3, ale nie schodzimy poniżej 1.
    gap = [1, gap * 10 / 13].max
    swapped = false
    (0...(values.size - gap)).each do |i|
      next if values[i] <= values[i + gap]

      values[i], values[i + gap] = values[i + gap], values[i]
      swapped = true
    end
    # Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
    return values if gap == 1 && !swapped
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts comb_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
