# Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

SEED = 1

def quicksort!(values, seed)
  # Tasowanie burzy układy danych, które dawałyby nierówne podziały.
  shuffle_values!(values, seed)
  sort_range!(values, 0, values.size - 1)
  values
end

# Sortuje fragment od left do right włącznie.
def sort_range!(values, left, right)
  # Krótszą część sortuje rekurencja, a dłuższą pętla:
  # dzięki temu stos ma głębokość O(log n).
  while left < right
    split = partition!(values, left, right)
    if split - left < right - split
      sort_range!(values, left, split)
      left = split + 1
    else
      sort_range!(values, split + 1, right)
      right = split
    end
  end
end

# Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
def partition!(values, left, right)
  # Środek zaokrąglony w dół gwarantuje dwie niepuste części.
  pivot = values[(left + right) / 2]
  i = left
  j = right
  loop do
    # Oba indeksy stają też na elementach równych osiowemu,
    # więc powtórzenia rozkładają się na obie części.
    i += 1 while values[i] < pivot
    j -= 1 while values[j] > pivot
    return j if i >= j

    values[i], values[j] = values[j], values[i]
    i += 1
    j -= 1
  end
end

# Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < seed < 2^31 - 1.
def shuffle_values!(values, seed)
  state = seed
  (values.size - 1).downto(1) do |i|
    state = state * 48_271 % 2_147_483_647
    j = state % (i + 1)
    values[i], values[j] = values[j], values[i]
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts quicksort!(numbers.first(count), SEED).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
