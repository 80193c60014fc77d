// Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
// Wejście: dodatnie liczby n i k.
// Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.
program Main;

{$mode objfpc}{$H+}

type
  TPeople = array of Integer;

function FindJosephusSurvivor(N, K: Integer): Integer;
var
  Index, Size: Integer;
begin
  Index := 0;
  // Mniejszy krąg zaczyna się K miejsc za początkiem większego.
  for Size := 2 to N do
    Index := (Index + K) mod Size;
  Result := Index + 1;
end;

function FindJosephusOrder(N, K: Integer): TPeople;
var
  Circle: TPeople = nil;
  Index, I: Integer;
begin
  SetLength(Circle, N);
  for I := 0 to N - 1 do
    Circle[I] := I + 1;
  Result := nil;
  SetLength(Result, N);
  Index := 0;
  for I := 0 to N - 1 do
  begin
    // Osoba zaczynająca też się liczy, stąd przesunięcie o K - 1.
    Index := (Index + K - 1) mod Length(Circle);
    Result[I] := Circle[Index];
    Delete(Circle, Index, 1);
  end;
end;

var
  N, K, I: Integer;
  Order: TPeople;
begin
  Read(N, K);
  WriteLn(FindJosephusSurvivor(N, K));
  Order := FindJosephusOrder(N, K);
  for I := 0 to N - 2 do
    Write(Order[I], ' ');
  WriteLn(Order[N - 1]);
end.
