# Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

def insertion_sort!(values)
  # Elementy przed indeksem i są uporządkowane między sobą.
  (1...values.size).each do |i|
    key = values[i]
    j = i
    # Ustępują tylko większe elementy, więc równe zachowują kolejność.
    while j > 0 && values[j - 1] > key
      values[j] = values[j - 1]
      j -= 1
    end
    values[j] = key
  end
  values
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts insertion_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
