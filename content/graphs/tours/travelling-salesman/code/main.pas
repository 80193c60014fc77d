// Problem komiwojażera: dokładny algorytm Helda-Karpa.
// Wejście: n, a potem macierz odległości n na n.
// Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;
  TMatrix = array of TIntegers;

// Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu.
function GetCityBit(City: Integer): Integer;
begin
  if City = 0 then
    Result := 0
  else
    Result := 1 shl (City - 1);
end;

// Zwraca długość trasy, a jej kolejne miasta zapisuje w Tour.
function HeldKarp(const Weights: TMatrix; out Tour: TIntegers): Int64;
var
  // Costs[U, Mask]: najkrótszy przejazd z U przez miasta z maski do 0.
  Costs: array of array of Int64;
  Successors: TMatrix;

  procedure ChooseSuccessor(U, Mask: Integer);
  var
    V: Integer;
    Cost: Int64;
  begin
    Costs[U, Mask] := High(Int64);
    for V := 1 to High(Weights) do
      if (Mask and GetCityBit(V)) <> 0 then
      begin
        Cost := Weights[U, V] + Costs[V, Mask xor GetCityBit(V)];
        if Cost < Costs[U, Mask] then
        begin
          Costs[U, Mask] := Cost;
          Successors[U, Mask] := V;
        end;
      end;
  end;

var
  N, MaskCount, Mask, Remaining, U, I: Integer;
begin
  N := Length(Weights);
  MaskCount := 1 shl (N - 1);
  SetLength(Costs, N, MaskCount);
  SetLength(Successors, N, MaskCount);
  for U := 0 to N - 1 do
    Costs[U, 0] := Weights[U, 0];
  // Maska bez jednego miasta jest mniejsza, a więc już policzona.
  for Mask := 1 to MaskCount - 1 do
    for U := 0 to N - 1 do
      if (Mask and GetCityBit(U)) = 0 then
        ChooseSuccessor(U, Mask);

  // Pierwszy i ostatni element trasy pozostają zerami.
  SetLength(Tour, N + 1);
  Remaining := MaskCount - 1;
  for I := 1 to N - 1 do
  begin
    Tour[I] := Successors[Tour[I - 1], Remaining];
    Remaining := Remaining xor GetCityBit(Tour[I]);
  end;
  Result := Costs[0, MaskCount - 1];
end;

var
  Weights: TMatrix;
  Tour: TIntegers;
  N, U, V, I: Integer;
begin
  Read(N);
  SetLength(Weights, N, N);
  for U := 0 to N - 1 do
    for V := 0 to N - 1 do
      Read(Weights[U, V]);

  WriteLn(HeldKarp(Weights, Tour));
  for I := 0 to N - 1 do
    Write(Tour[I], ' ');
  WriteLn(Tour[N]);
end.
