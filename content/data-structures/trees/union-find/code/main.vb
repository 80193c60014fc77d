' Zbiory rozłączne z łączeniem według rozmiaru i kompresją ścieżki.
' Wejście: n i q, a potem q operacji: 0 u v (połącz) lub 1 u v (sprawdź).
' Wyjście: dla każdego sprawdzenia 1 (ten sam zbiór) albo 0.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text

Class UnionFind
    ' Korzeń jest własnym rodzicem i tylko on ma aktualny rozmiar.
    Private ReadOnly _parents As Integer()
    Private ReadOnly _sizes As Integer()

    Public Sub New(n As Integer)
        _parents = Enumerable.Range(0, n).ToArray()
        _sizes = Enumerable.Repeat(1, n).ToArray()
    End Sub

    Public Function FindRoot(v As Integer) As Integer
        Dim root As Integer = v
        While _parents(root) <> root
            root = _parents(root)
        End While
        ' Drugie przejście przepina całą ścieżkę wprost do korzenia.
        While _parents(v) <> root
            Dim parent As Integer = _parents(v)
            _parents(v) = root
            v = parent
        End While
        Return root
    End Function

    ' Zwraca False, gdy u i v już były w jednym zbiorze.
    Public Function UniteSets(u As Integer, v As Integer) As Boolean
        Dim a As Integer = FindRoot(u)
        Dim b As Integer = FindRoot(v)
        If a = b Then
            Return False
        End If
        ' Mniejsze drzewo trafia pod korzeń większego.
        If _sizes(a) < _sizes(b) Then
            Dim smaller As Integer = a
            a = b
            b = smaller
        End If
        _parents(b) = a
        _sizes(a) += _sizes(b)
        Return True
    End Function

    Public Function AreConnected(u As Integer, v As Integer) As Boolean
        Return FindRoot(u) = FindRoot(v)
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim sets As New UnionFind(Integer.Parse(tokens.Dequeue()))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim output As New StringBuilder
        For i As Integer = 1 To q
            Dim command As String = tokens.Dequeue()
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            If command = "0" Then
                sets.UniteSets(u, v)
            Else
                output.AppendLine(If(sets.AreConnected(u, v), "1", "0"))
            End If
        Next
        Console.Write(output)
    End Sub
End Module
