// Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
// Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
// Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  // Lewy czynnik iloczynu I..J kończy się na macierzy Splits[I, J].
  TSplits = array of array of Integer;
  TChainOrder = record
    Cost: Int64;
    Splits: TSplits;
  end;

function FindMatrixChainOrder(const Dimensions: array of Int64): TChainOrder;
var
  Costs: array of array of Int64;
  Splits: TSplits;
  N, RangeLength, I, J, K: Integer;
  ResultSize, Cost: Int64;
begin
  N := High(Dimensions);
  SetLength(Costs, N, N);
  SetLength(Splits, N, N);
  // Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
  for RangeLength := 2 to N do
    for I := 0 to N - RangeLength do
    begin
      J := I + RangeLength - 1;
      ResultSize := Dimensions[I] * Dimensions[J + 1];
      Costs[I, J] := High(Int64);
      for K := I to J - 1 do
      begin
        Cost := Costs[I, K] + Costs[K + 1, J] + ResultSize * Dimensions[K + 1];
        if Cost < Costs[I, J] then
        begin
          Costs[I, J] := Cost;
          Splits[I, J] := K;
        end;
      end;
    end;
  Result.Cost := Costs[0, N - 1];
  Result.Splits := Splits;
end;

function FormatProduct(const Splits: TSplits; I, J: Integer): string;
var
  Left, Right: string;
begin
  if I = J then
    Exit('A' + IntToStr(I));
  Left := FormatProduct(Splits, I, Splits[I, J]);
  Right := FormatProduct(Splits, Splits[I, J] + 1, J);
  Result := '(' + Left + ' ' + Right + ')';
end;

var
  Dimensions: array of Int64;
  N, I: Integer;
  Order: TChainOrder;
begin
  Read(N);
  SetLength(Dimensions, N + 1);
  for I := 0 to N do
    Read(Dimensions[I]);

  Order := FindMatrixChainOrder(Dimensions);

  WriteLn(Order.Cost);
  WriteLn(FormatProduct(Order.Splits, 0, N - 1));
end.
