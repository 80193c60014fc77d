' Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
' Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
' Wyjście: dla każdego odcinka końce widocznej części albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

<Flags>
Enum Outcode
    Inside = 0
    Left = 1
    Right = 2
    Bottom = 4
    Top = 8
End Enum

Structure Point
    Public X As Double
    Public Y As Double
End Structure

Structure Window
    Public Min As Point
    Public Max As Point
End Structure

Module Program
    Function ComputeOutcode(window As Window, point As Point) As Outcode
        Dim code As Outcode = Outcode.Inside
        If point.X < window.Min.X Then
            code = code Or Outcode.Left
        ElseIf point.X > window.Max.X Then
            code = code Or Outcode.Right
        End If
        If point.Y < window.Min.Y Then
            code = code Or Outcode.Bottom
        ElseIf point.Y > window.Max.Y Then
            code = code Or Outcode.Top
        End If
        Return code
    End Function

    ' Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
    Function IntersectEdge(
        window As Window, a As Point, b As Point, code As Outcode
    ) As Point
        Dim x, y As Double
        If code.HasFlag(Outcode.Left) OrElse code.HasFlag(Outcode.Right) Then
            x = If(code.HasFlag(Outcode.Left), window.Min.X, window.Max.X)
            y = a.Y + (b.Y - a.Y) * (x - a.X) / (b.X - a.X)
        Else
            y = If(code.HasFlag(Outcode.Bottom), window.Min.Y, window.Max.Y)
            x = a.X + (b.X - a.X) * (y - a.Y) / (b.Y - a.Y)
        End If
        Return New Point With {.X = x, .Y = y}
    End Function

    Function ClipSegment(
        window As Window, a As Point, b As Point
    ) As (P As Point, Q As Point)?
        Dim p As Point = a
        Dim q As Point = b
        Do
            Dim codeP As Outcode = ComputeOutcode(window, p)
            Dim codeQ As Outcode = ComputeOutcode(window, q)
            If (codeP Or codeQ) = Outcode.Inside Then
                Return (p, q)
            End If
            If (codeP And codeQ) <> 0 Then
                Return Nothing
            End If
            ' Liczymy z pierwotnych końców, aby błędy się nie gromadziły.
            If codeP <> Outcode.Inside Then
                p = IntersectEdge(window, a, b, codeP)
            Else
                q = IntersectEdge(window, a, b, codeQ)
            End If
        Loop
    End Function

    Function ReadPoint(tokens As Queue(Of String)) As Point
        Return New Point With {
            .X = Double.Parse(tokens.Dequeue()),
            .Y = Double.Parse(tokens.Dequeue())
        }
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim segmentCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim window As New Window With {
            .Min = ReadPoint(tokens),
            .Max = ReadPoint(tokens)
        }
        For i As Integer = 1 To segmentCount
            Dim a As Point = ReadPoint(tokens)
            Dim b As Point = ReadPoint(tokens)
            Dim visible = ClipSegment(window, a, b)
            If visible.HasValue Then
                Dim p As Point = visible.Value.P
                Dim q As Point = visible.Value.Q
                Console.WriteLine($"{p.X:F4} {p.Y:F4} {q.X:F4} {q.Y:F4}")
            Else
                Console.WriteLine("BRAK")
            End If
        Next
    End Sub
End Module
