// Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: liczba inwersji.
program Main;

{$mode objfpc}{$H+}

type
  TValues = array of Integer;

// Sortuje fragment [Start, EndIndex) i zwraca liczbę jego inwersji.
function SortAndCount(var Values, Buffer: TValues;
  Start, EndIndex: Integer): Int64;
var
  Middle, I, J, K: Integer;
begin
  if EndIndex - Start < 2 then
    Exit(0);
  Middle := Start + (EndIndex - Start) div 2;
  Result := SortAndCount(Values, Buffer, Start, Middle) +
    SortAndCount(Values, Buffer, Middle, EndIndex);

  for K := Start to EndIndex - 1 do
    Buffer[K] := Values[K];
  I := Start;
  J := Middle;
  for K := Start to EndIndex - 1 do
    if (I < Middle) and ((J = EndIndex) or (Buffer[I] <= Buffer[J])) then
    begin
      Values[K] := Buffer[I];
      Inc(I);
    end
    else
    begin
      Values[K] := Buffer[J];
      Inc(J);
      // Cała reszta lewej połowy jest większa od tego elementu.
      Inc(Result, Middle - I);
    end;
end;

function CountInversions(const Values: TValues): Int64;
var
  ValuesCopy: TValues;
  Buffer: TValues = nil;
begin
  // Sortujemy kopię, żeby nie zmienić danych.
  ValuesCopy := Copy(Values);
  SetLength(Buffer, Length(Values));
  Result := SortAndCount(ValuesCopy, Buffer, 0, Length(Values));
end;

var
  Values: TValues;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);
  WriteLn(CountInversions(Values));
end.
