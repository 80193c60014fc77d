' Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
' Wejście: q, a potem q par wierszy: wzorzec i tekst.
' Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.
Option Strict On

Imports System
Imports System.Collections.Generic

Class NfaState
    ' Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
    Public Property Symbol As Char?
    Public ReadOnly Property EpsilonTargets As New List(Of Integer)

    Public Function MatchesSymbol(actual As Char) As Boolean
        If Not Symbol.HasValue Then Return False
        Return Symbol.Value = actual OrElse Symbol.Value = "."c
    End Function
End Class

Structure Fragment
    Public Start As Integer
    Public Finish As Integer
End Structure

Class ThompsonNfa
    Private Const Quantifiers As String = "*+?"

    Private ReadOnly _states As New List(Of NfaState)
    Private ReadOnly _root As Fragment
    Private ReadOnly _pattern As String
    Private _index As Integer

    Public Sub New(pattern As String)
        _pattern = pattern
        _root = ParseAlternation()
        If _index < pattern.Length Then
            Throw New FormatException("unmatched ')' in pattern")
        End If
    End Sub

    Public Function MatchesText(text As String) As Boolean
        Dim active As New HashSet(Of Integer)
        AddClosure(active, _root.Start)
        For Each symbol As Char In text
            Dim nextActive As New HashSet(Of Integer)
            For Each state As Integer In active
                If _states(state).MatchesSymbol(symbol) Then
                    AddClosure(nextActive, state + 1)
                End If
            Next
            active = nextActive
        Next
        Return active.Contains(_root.Finish)
    End Function

    Private Sub AddClosure(active As HashSet(Of Integer), state As Integer)
        ' Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
        If Not active.Add(state) Then Return
        For Each target As Integer In _states(state).EpsilonTargets
            AddClosure(active, target)
        Next
    End Sub

    Private Function ParseAlternation() As Fragment
        Dim result As Fragment = ParseConcatenation()
        While IsNextSymbolIn("|")
            _index += 1
            Dim branch As Fragment = ParseConcatenation()
            Dim outer As Fragment = AddFragment(Nothing)
            EmbedFragment(outer, result)
            EmbedFragment(outer, branch)
            result = outer
        End While
        Return result
    End Function

    Private Function ParseConcatenation() As Fragment
        If IsBranchEnd() Then
            Dim empty As Fragment = AddFragment(Nothing)
            AddEpsilon(empty.Start, empty.Finish)
            Return empty
        End If
        Dim result As Fragment = ParseRepetition()
        Do Until IsBranchEnd()
            Dim part As Fragment = ParseRepetition()
            AddEpsilon(result.Finish, part.Start)
            result.Finish = part.Finish
        Loop
        Return result
    End Function

    Private Function ParseRepetition() As Fragment
        Dim inner As Fragment = ParseAtom()
        If Not IsNextSymbolIn(Quantifiers) Then Return inner
        Dim quantifier As Char = _pattern(_index)
        _index += 1
        Dim outer As Fragment = AddFragment(Nothing)
        EmbedFragment(outer, inner)
        If quantifier <> "?"c Then
            AddEpsilon(inner.Finish, inner.Start) ' Powrót.
        End If
        If quantifier <> "+"c Then
            AddEpsilon(outer.Start, outer.Finish) ' Pominięcie.
        End If
        Return outer
    End Function

    Private Function ParseAtom() As Fragment
        If IsNextSymbolIn(Quantifiers) Then
            Throw New FormatException("quantifier without an operand")
        End If
        Dim symbol As Char = _pattern(_index)
        _index += 1
        If symbol <> "("c Then Return AddFragment(symbol)
        Dim inner As Fragment = ParseAlternation()
        If Not IsNextSymbolIn(")") Then
            Throw New FormatException("unmatched '(' in pattern")
        End If
        _index += 1
        Return inner
    End Function

    Private Function AddFragment(symbol As Char?) As Fragment
        Dim start As Integer = _states.Count
        _states.Add(New NfaState With {.Symbol = symbol})
        _states.Add(New NfaState)
        Return New Fragment With {.Start = start, .Finish = start + 1}
    End Function

    Private Sub EmbedFragment(outer As Fragment, inner As Fragment)
        AddEpsilon(outer.Start, inner.Start)
        AddEpsilon(inner.Finish, outer.Finish)
    End Sub

    Private Sub AddEpsilon(source As Integer, target As Integer)
        _states(source).EpsilonTargets.Add(target)
    End Sub

    Private Function IsBranchEnd() As Boolean
        Return _index = _pattern.Length OrElse IsNextSymbolIn("|)")
    End Function

    Private Function IsNextSymbolIn(symbols As String) As Boolean
        If _index = _pattern.Length Then Return False
        Return symbols.Contains(_pattern(_index))
    End Function
End Class

Module Program
    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim pattern As String = Console.ReadLine()
            Dim text As String = Console.ReadLine()
            Try
                Dim nfa As New ThompsonNfa(pattern)
                Console.WriteLine(If(nfa.MatchesText(text), "TAK", "NIE"))
            Catch ex As FormatException
                Console.WriteLine("BRAK")
            End Try
        Next
    End Sub
End Module
