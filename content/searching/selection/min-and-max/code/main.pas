// Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
// Wejście: n >= 1, a potem n liczb.
// Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

procedure OrderPair(First, Second: Integer; out Smaller, Larger: Integer);
begin
  if First < Second then
  begin
    Smaller := First;
    Larger := Second;
  end
  else
  begin
    Smaller := Second;
    Larger := First;
  end;
end;

procedure FindMinMax(const Values: array of Integer;
  out Minimum, Maximum: Integer);
var
  Smaller, Larger, I: Integer;
begin
  // Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
  if Odd(Length(Values)) then
  begin
    Minimum := Values[0];
    Maximum := Values[0];
    I := 1;
  end
  else
  begin
    OrderPair(Values[0], Values[1], Minimum, Maximum);
    I := 2;
  end;
  while I < Length(Values) do
  begin
    OrderPair(Values[I], Values[I + 1], Smaller, Larger);
    // Jedna para może poprawić obie wartości naraz.
    if Smaller < Minimum then
      Minimum := Smaller;
    if Larger > Maximum then
      Maximum := Larger;
    Inc(I, 2);
  end;
end;

// Przeszukuje fragment od Left do Right włącznie.
procedure FindMinMaxRecursive(const Values: array of Integer;
  Left, Right: Integer; out Minimum, Maximum: Integer);
var
  Middle, LeftMin, LeftMax, RightMin, RightMax: Integer;
begin
  if Left = Right then
  begin
    Minimum := Values[Left];
    Maximum := Values[Left];
  end
  else if Left + 1 = Right then
    // Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
    OrderPair(Values[Left], Values[Right], Minimum, Maximum)
  else
  begin
    Middle := Left + (Right - Left) div 2;
    FindMinMaxRecursive(Values, Left, Middle, LeftMin, LeftMax);
    FindMinMaxRecursive(Values, Middle + 1, Right, RightMin, RightMax);
    Minimum := Min(LeftMin, RightMin);
    Maximum := Max(LeftMax, RightMax);
  end;
end;

var
  Values: array of Integer;
  Count, Minimum, Maximum, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  FindMinMax(Values, Minimum, Maximum);
  WriteLn(Minimum, ' ', Maximum);
  FindMinMaxRecursive(Values, 0, Count - 1, Minimum, Maximum);
  WriteLn(Minimum, ' ', Maximum);
end.
