// Generowanie permutacji: wypisuje je w porządku leksykograficznym.
// Wejście: n, a potem n liczb, które mogą się powtarzać.
// Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections;

procedure SwapValues(var A, B: Integer);
var
  Saved: Integer;
begin
  Saved := A;
  A := B;
  B := Saved;
end;

// Zamienia permutację na następną. Dla ostatniej zwraca fałsz.
function AdvancePermutation(var Values: array of Integer): Boolean;
var
  I, J, Left, Right: Integer;
begin
  // Nierosnącej końcówki nie da się już zwiększyć.
  I := High(Values) - 1;
  while (I >= 0) and (Values[I] >= Values[I + 1]) do
    Dec(I);
  if I < 0 then
    Exit(False);
  J := High(Values);
  while Values[J] <= Values[I] do
    Dec(J);
  SwapValues(Values[I], Values[J]);
  // Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
  Left := I + 1;
  Right := High(Values);
  while Left < Right do
  begin
    SwapValues(Values[Left], Values[Right]);
    Inc(Left);
    Dec(Right);
  end;
  Result := True;
end;

var
  Values: array of Integer;
  N, I: Integer;
  PermutationCount: Int64 = 0;
begin
  Read(N);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);

  specialize TArrayHelper<Integer>.Sort(Values);
  repeat
    for I := 0 to N - 1 do
    begin
      if I > 0 then
        Write(' ');
      Write(Values[I]);
    end;
    WriteLn;
    Inc(PermutationCount);
  until not AdvancePermutation(Values);
  WriteLn(PermutationCount);
end.
