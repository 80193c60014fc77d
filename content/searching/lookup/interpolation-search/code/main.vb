' Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
' Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
' Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    ' Wymaga values(left) < key <= values(right), więc nie dzieli przez zero.
    Function EstimateIndex(values As Integer(), left As Integer,
                           right As Integer, key As Integer) As Integer
        ' W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
        If values(right - 1) = key AndAlso values(right) = key Then
            Return left + (right - left) \ 2
        End If
        Dim offset As Long = CLng(key) - values(left)
        Dim span As Long = CLng(values(right)) - values(left)
        Return left + CInt((offset * (right - left)) \ span)
    End Function

    Function InterpolationSearch(values As Integer(), key As Integer) As Integer
        Dim left As Integer = 0
        Dim right As Integer = values.Length - 1
        Dim found As Integer = -1
        While left <= right AndAlso
              values(left) <= key AndAlso key <= values(right)
            If values(left) = key Then
                Return left
            End If
            Dim probe As Integer = EstimateIndex(values, left, right, key)
            ' Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
            If values(probe) = key Then
                found = probe
            End If
            If values(probe) < key Then
                left = probe + 1
            Else
                right = probe - 1
            End If
        End While
        Return found
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim queryCount As Integer = Integer.Parse(tokens(1))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(2 + i))
        Next

        For i As Integer = 0 To queryCount - 1
            Dim key As Integer = Integer.Parse(tokens(2 + count + i))
            Console.WriteLine(InterpolationSearch(values, key))
        Next
    End Sub
End Module
