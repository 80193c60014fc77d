// Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TNode = record
    Weight: Integer;
    case IsLeaf: Boolean of
      True: (Symbol: Char);
      False: (Children: array['0'..'1'] of Integer);
  end;
  // Najpierw posortowane liście, potem nowe węzły. Korzeń jest ostatni.
  TTree = array of TNode;
  TCounts = array[Char] of Integer;
  TCodes = array[Char] of string;
  TNodeComparer = specialize TComparer<TNode>;
  TNodeArrayHelper = specialize TArrayHelper<TNode>;

function CompareLeaves(constref A, B: TNode): Integer;
begin
  Result := CompareValue(A.Weight, B.Weight);
  if Result = 0 then
    Result := Ord(A.Symbol) - Ord(B.Symbol);
end;

function CreateLeaves(const Text: string): TTree;
var
  Counts: TCounts;
  Symbol: Char;
  Leaf: TNode;
begin
  Counts := Default(TCounts);
  for Symbol in Text do
    Inc(Counts[Symbol]);
  Result := nil;
  for Symbol in Char do
    if Counts[Symbol] > 0 then
    begin
      Leaf.Weight := Counts[Symbol];
      Leaf.IsLeaf := True;
      Leaf.Symbol := Symbol;
      Insert(Leaf, Result, Length(Result));
    end;
  TNodeArrayHelper.Sort(Result, TNodeComparer.Construct(@CompareLeaves));
end;

// Tekst nie może być pusty.
function BuildHuffmanTree(const Text: string): TTree;
var
  Tree: TTree;
  LeafCount, NextLeaf, NextMerged: Integer;

  // Obie części tablicy są kolejkami o niemalejących wagach.
  // Przy remisie pierwszy jest liść.
  function PopLightest: Integer;
  begin
    if (NextLeaf < LeafCount) and ((NextMerged = Length(Tree)) or
      (Tree[NextLeaf].Weight <= Tree[NextMerged].Weight)) then
    begin
      Result := NextLeaf;
      Inc(NextLeaf);
    end
    else
    begin
      Result := NextMerged;
      Inc(NextMerged);
    end;
  end;

var
  Parent: TNode;
  Left, Right, I: Integer;
begin
  Tree := CreateLeaves(Text);
  LeafCount := Length(Tree);
  NextLeaf := 0;
  NextMerged := LeafCount;
  for I := 1 to LeafCount - 1 do
  begin
    Left := PopLightest;
    Right := PopLightest;
    Parent.Weight := Tree[Left].Weight + Tree[Right].Weight;
    Parent.IsLeaf := False;
    Parent.Children['0'] := Left;
    Parent.Children['1'] := Right;
    Insert(Parent, Tree, Length(Tree));
  end;
  Result := Tree;
end;

procedure CollectCodes(const Tree: TTree; Node: Integer; const Prefix: string;
  var Codes: TCodes);
begin
  if not Tree[Node].IsLeaf then
  begin
    CollectCodes(Tree, Tree[Node].Children['0'], Prefix + '0', Codes);
    CollectCodes(Tree, Tree[Node].Children['1'], Prefix + '1', Codes);
  end
  else if Prefix = '' then
    // Korzeń będący liściem miałby puste słowo, więc dostaje 0.
    Codes[Tree[Node].Symbol] := '0'
  else
    Codes[Tree[Node].Symbol] := Prefix;
end;

function EncodeText(const Text: string; const Codes: TCodes): string;
var
  Symbol: Char;
begin
  Result := '';
  for Symbol in Text do
    Result := Result + Codes[Symbol];
end;

function DecodeBits(const Bits: string; const Tree: TTree): string;
var
  Bit: Char;
  Node: Integer;
begin
  Result := '';
  Node := High(Tree);
  for Bit in Bits do
  begin
    if not Tree[Node].IsLeaf then
      Node := Tree[Node].Children[Bit];
    if Tree[Node].IsLeaf then
    begin
      Result := Result + Tree[Node].Symbol;
      Node := High(Tree);
    end;
  end;
end;

var
  Line, Bits: string;
  Tree: TTree;
  Codes: TCodes;
  Symbol: Char;
begin
  ReadLn(Line);
  if Line = '' then
  begin
    WriteLn(0);
    Exit;
  end;
  Tree := BuildHuffmanTree(Line);
  Codes := Default(TCodes);
  CollectCodes(Tree, High(Tree), '', Codes);
  Bits := EncodeText(Line, Codes);
  // Drzewo o k liściach ma 2k - 1 węzłów.
  WriteLn((Length(Tree) + 1) div 2);
  for Symbol in Char do
    if Codes[Symbol] <> '' then
      WriteLn(Symbol, ' ', Codes[Symbol]);
  WriteLn(Bits);
  WriteLn(DecodeBits(Bits, Tree));
end.
