// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

// Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
function Partition(var Values: array of Integer; Left, Right: Integer): Integer;
var
  Pivot, I, J, Saved: Integer;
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
    Saved := Values[I];
    Values[I] := Values[J];
    Values[J] := Saved;
    Inc(I);
    Dec(J);
  end;
end;

// Sortuje fragment od Left do Right włącznie.
procedure Quicksort(var Values: array of Integer; Left, Right: Integer);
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
      Quicksort(Values, Left, Split);
      Left := Split + 1;
    end
    else
    begin
      Quicksort(Values, Split + 1, Right);
      Right := Split;
    end;
  end;
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  Quicksort(Values, 0, Count - 1);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
