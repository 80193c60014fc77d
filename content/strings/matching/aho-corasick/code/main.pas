// Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
// Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
// Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.
program Main;

{$mode objfpc}{$H+}

type
  PNode = ^TNode;
  TNode = record
    Symbol: Char;
    // Wzorzec, który się tu kończy, albo pusty napis.
    Pattern: string;
    // Dzieci jednego węzła tworzą listę.
    FirstChild, NextSibling: PNode;
    // Najdłuższy sufiks właściwy obecny w drzewie.
    SuffixLink: PNode;
    // Najdłuższy sufiks właściwy, który jest wzorcem.
    OutputLink: PNode;
  end;

  TMatch = record
    Start: Integer;
    Pattern: string;
  end;
  TMatches = array of TMatch;

  TAhoCorasick = class
  private
    FNodes: array of TNode;
    FNodeCount: Integer;
    FRoot: PNode;
    procedure InsertPattern(const Pattern: string);
    procedure BuildLinks;
    function FollowSymbol(Node: PNode; Symbol: Char): PNode;
  public
    constructor Create(const Patterns: array of string);
    function FindMatches(const Text: string): TMatches;
  end;

function FindChild(Node: PNode; Symbol: Char): PNode;
begin
  Result := Node^.FirstChild;
  while (Result <> nil) and (Result^.Symbol <> Symbol) do
    Result := Result^.NextSibling;
end;

function GetLongestMatch(Node: PNode): PNode;
begin
  if Node^.Pattern <> '' then
    Result := Node
  else
    Result := Node^.OutputLink;
end;

constructor TAhoCorasick.Create(const Patterns: array of string);
var
  Pattern: string;
  Capacity: Integer;
begin
  Capacity := 1;
  for Pattern in Patterns do
    Inc(Capacity, Length(Pattern));
  // Tablica nie zmieni już rozmiaru, więc wskaźniki do węzłów będą ważne.
  SetLength(FNodes, Capacity);
  FRoot := @FNodes[0];
  FNodeCount := 1;
  for Pattern in Patterns do
    InsertPattern(Pattern);
  BuildLinks;
end;

procedure TAhoCorasick.InsertPattern(const Pattern: string);
var
  Node, Child: PNode;
  Symbol: Char;
begin
  Node := FRoot;
  for Symbol in Pattern do
  begin
    Child := FindChild(Node, Symbol);
    if Child = nil then
    begin
      Child := @FNodes[FNodeCount];
      Inc(FNodeCount);
      Child^.Symbol := Symbol;
      Child^.NextSibling := Node^.FirstChild;
      Node^.FirstChild := Child;
    end;
    Node := Child;
  end;
  Node^.Pattern := Pattern;
end;

procedure TAhoCorasick.BuildLinks;
var
  Queue: array of PNode;
  Parent, Child: PNode;
  Head, Tail: Integer;
begin
  // Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
  Queue := nil;
  SetLength(Queue, FNodeCount);
  Queue[0] := FRoot;
  Tail := 1;
  for Head := 0 to FNodeCount - 1 do
  begin
    Parent := Queue[Head];
    Child := Parent^.FirstChild;
    while Child <> nil do
    begin
      Child^.SuffixLink := FollowSymbol(Parent^.SuffixLink, Child^.Symbol);
      Child^.OutputLink := GetLongestMatch(Child^.SuffixLink);
      Queue[Tail] := Child;
      Inc(Tail);
      Child := Child^.NextSibling;
    end;
  end;
end;

function TAhoCorasick.FollowSymbol(Node: PNode; Symbol: Char): PNode;
var
  Child: PNode;
begin
  while Node <> nil do
  begin
    Child := FindChild(Node, Symbol);
    if Child <> nil then
      Exit(Child);
    Node := Node^.SuffixLink;
  end;
  Result := FRoot;
end;

function TAhoCorasick.FindMatches(const Text: string): TMatches;
var
  Node, OutputNode: PNode;
  Count, I: Integer;
begin
  Result := nil;
  Count := 0;
  Node := FRoot;
  for I := 1 to Length(Text) do
  begin
    Node := FollowSymbol(Node, Text[I]);
    OutputNode := GetLongestMatch(Node);
    while OutputNode <> nil do
    begin
      if Count = Length(Result) then
        SetLength(Result, 2 * Count + 16);
      Result[Count].Start := I - Length(OutputNode^.Pattern);
      Result[Count].Pattern := OutputNode^.Pattern;
      Inc(Count);
      OutputNode := OutputNode^.OutputLink;
    end;
  end;
  SetLength(Result, Count);
end;

var
  Text: string;
  Patterns: array of string;
  Automaton: TAhoCorasick;
  Matches: TMatches;
  Match: TMatch;
  Count, I: Integer;
begin
  ReadLn(Text);
  ReadLn(Count);
  SetLength(Patterns, Count);
  for I := 0 to Count - 1 do
    ReadLn(Patterns[I]);

  Automaton := TAhoCorasick.Create(Patterns);
  try
    Matches := Automaton.FindMatches(Text);
  finally
    Automaton.Free;
  end;

  WriteLn(Length(Matches));
  for Match in Matches do
    WriteLn(Match.Start, ' ', Match.Pattern);
end.
