' Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
' Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
' Wyjście: oszacowanie dla każdego pytania.
Option Strict On

Imports System

Class CountMinSketch
    Private Const Prime As Long = 2147483647
    Private Const RandomMultiplier As Long = 48271

    Private Class Row
        Public A As Long
        Public B As Long
        Public Counters As Long()

        Public Function GetColumn(key As Integer) As Integer
            Return CInt((A * key + B) Mod Prime Mod Counters.Length)
        End Function
    End Class

    Private ReadOnly _rows As Row()

    ' Klucze to liczby od 0 do Prime - 1, a ziarno od 1 do Prime - 1.
    Public Sub New(depth As Integer, width As Integer, seed As Long)
        _rows = New Row(depth - 1) {}
        For i As Integer = 0 To depth - 1
            Dim row As New Row With {.Counters = New Long(width - 1) {}}
            ' Współczynniki to kolejne stany generatora liniowego.
            row.A = seed * RandomMultiplier Mod Prime
            row.B = row.A * RandomMultiplier Mod Prime
            seed = row.B
            _rows(i) = row
        Next
    End Sub

    Public Sub Add(key As Integer, count As Long)
        For Each row As Row In _rows
            row.Counters(row.GetColumn(key)) += count
        Next
    End Sub

    Public Function EstimateCount(key As Integer) As Long
        ' Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
        Dim estimate As Long = Long.MaxValue
        For Each row As Row In _rows
            estimate = Math.Min(estimate, row.Counters(row.GetColumn(key)))
        Next
        Return estimate
    End Function
End Class

Module Program
    Sub Main()
        Dim header As String() = Console.ReadLine().Split()
        Dim depth As Integer = Integer.Parse(header(0))
        Dim width As Integer = Integer.Parse(header(1))
        Dim commandCount As Integer = Integer.Parse(header(2))
        Dim sketch As New CountMinSketch(depth, width, seed:=123456789)
        For i As Integer = 1 To commandCount
            Dim tokens As String() = Console.ReadLine().Split()
            Dim key As Integer = Integer.Parse(tokens(1))
            If tokens(0) = "+" Then
                sketch.Add(key, Long.Parse(tokens(2)))
            Else
                Console.WriteLine(sketch.EstimateCount(key))
            End If
        Next
    End Sub
End Module
