// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  DefaultSeed = 1;

procedure SwapValues(var First, Second: Integer);
var
  Saved: Integer;
begin
  Saved := First;
  First := Second;
  Second := Saved;
end;

// Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
function Partition(var Values: array of Integer; Left, Right: Integer): Integer;
var
  Pivot, I, J: Integer;
begin
  // Środek zaokrąglony w dół gwarantuje dwie niepuste części.
  Pivot := Values[Left + (Right - Left) div 2];
  I := Left;
  J := Right;
  while True do
  begin
    // Oba indeksy stają też na elementach równych osiowemu,
    // więc powtórzenia rozkładają się na obie części.
    while Values[I] < Pivot do
      Inc(I);
    while Values[J] > Pivot do
      Dec(J);
    if I >= J then
      Exit(J);
    SwapValues(Values[I], Values[J]);
    Inc(I);
    Dec(J);
  end;
end;

// Sortuje fragment od Left do Right włącznie.
procedure SortRange(var Values: array of Integer; Left, Right: Integer);
var
  Split: Integer;
begin
  // Krótszą część sortuje rekurencja, a dłuższą pętla:
  // dzięki temu stos ma głębokość O(log n).
  while Left < Right do
  begin
    Split := Partition(Values, Left, Right);
    if Split - Left < Right - Split then
    begin
      SortRange(Values, Left, Split);
      Left := Split + 1;
    end
    else
    begin
      SortRange(Values, Split + 1, Right);
      Right := Split;
    end;
  end;
end;

// Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < Seed < 2^31 - 1.
procedure ShuffleValues(var Values: array of Integer; Seed: Integer);
var
  State: Int64;
  I: Integer;
begin
  State := Seed;
  for I := High(Values) downto 1 do
  begin
    State := State * 48271 mod 2147483647;
    SwapValues(Values[I], Values[State mod (I + 1)]);
  end;
end;

procedure Quicksort(var Values: array of Integer; Seed: Integer);
begin
  // Tasowanie burzy układy danych, które dawałyby nierówne podziały.
  ShuffleValues(Values, Seed);
  SortRange(Values, 0, High(Values));
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  Quicksort(Values, DefaultSeed);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
