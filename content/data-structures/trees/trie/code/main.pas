// Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
// Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
// Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.
program Main;

{$mode objfpc}{$H+}

uses
  Classes, SysUtils;

type
  // Drzewo to wskaźnik na korzeń, który istnieje także w pustym zbiorze.
  TTrie = ^TNode;
  TNode = record
    Children: array['a'..'z'] of TTrie;
    IsWord: Boolean;
    // Liczba słów, które kończą się w tym węźle lub pod nim.
    WordCount: Integer;
  end;

function CreateTrie: TTrie;
begin
  New(Result);
  Result^ := Default(TNode);
end;

procedure FreeTrie(var Node: TTrie);
var
  Letter: Char;
begin
  if Node = nil then
    Exit;
  for Letter := 'a' to 'z' do
    FreeTrie(Node^.Children[Letter]);
  Dispose(Node);
  Node := nil;
end;

function FindNode(Root: TTrie; const Prefix: string): TTrie;
var
  Letter: Char;
begin
  Result := Root;
  for Letter in Prefix do
  begin
    Result := Result^.Children[Letter];
    if Result = nil then
      Exit;
  end;
end;

function ContainsWord(Root: TTrie; const S: string): Boolean;
var
  Node: TTrie;
begin
  Node := FindNode(Root, S);
  Result := (Node <> nil) and Node^.IsWord;
end;

procedure InsertWord(Root: TTrie; const S: string);
var
  Node: TTrie;
  Letter: Char;
begin
  if ContainsWord(Root, S) then
    Exit;
  Node := Root;
  Inc(Node^.WordCount);
  for Letter in S do
  begin
    if Node^.Children[Letter] = nil then
      Node^.Children[Letter] := CreateTrie;
    Node := Node^.Children[Letter];
    Inc(Node^.WordCount);
  end;
  Node^.IsWord := True;
end;

procedure RemoveWord(Root: TTrie; const S: string);
var
  Node: TTrie;
  Letter: Char;
begin
  if not ContainsWord(Root, S) then
    Exit;
  Node := Root;
  Dec(Node^.WordCount);
  for Letter in S do
  begin
    // Z tej gałęzi korzysta tylko usuwane słowo.
    if Node^.Children[Letter]^.WordCount = 1 then
    begin
      FreeTrie(Node^.Children[Letter]);
      Exit;
    end;
    Node := Node^.Children[Letter];
    Dec(Node^.WordCount);
  end;
  Node^.IsWord := False;
end;

function CountWords(Root: TTrie; const Prefix: string): Integer;
var
  Node: TTrie;
begin
  Node := FindNode(Root, Prefix);
  if Node = nil then
    Exit(0);
  Result := Node^.WordCount;
end;

procedure CollectWords(Node: TTrie; var Path: string; Words: TStrings);
var
  Letter: Char;
begin
  if Node^.IsWord then
    Words.Add(Path);
  for Letter := 'a' to 'z' do
    if Node^.Children[Letter] <> nil then
    begin
      Path := Path + Letter;
      CollectWords(Node^.Children[Letter], Path, Words);
      SetLength(Path, Length(Path) - 1);
    end;
end;

// Zapisuje w Words słowa o danym prefiksie w kolejności alfabetycznej.
procedure ListWords(Root: TTrie; Prefix: string; Words: TStrings);
var
  Node: TTrie;
begin
  Words.Clear;
  Node := FindNode(Root, Prefix);
  if Node <> nil then
    CollectWords(Node, Prefix, Words);
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Trie: TTrie;
  Words: TStringList;
  Q, I: Integer;
  Line, Completion: string;
  Tokens: TStringArray;
begin
  ReadLn(Q);
  Trie := CreateTrie;
  Words := TStringList.Create;
  for I := 1 to Q do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' ']);
    case Tokens[0] of
      'insert': InsertWord(Trie, Tokens[1]);
      'remove': RemoveWord(Trie, Tokens[1]);
      'contains': WriteLn(Answers[ContainsWord(Trie, Tokens[1])]);
      'complete':
        begin
          Write(CountWords(Trie, Tokens[1]));
          ListWords(Trie, Tokens[1], Words);
          for Completion in Words do
            Write(' ', Completion);
          WriteLn;
        end;
    end;
  end;
  Words.Free;
  FreeTrie(Trie);
end.
