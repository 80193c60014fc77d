' Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
' Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
' Wyjście: środek okręgu, a pod nim promień.
Option Strict On
Option Infer On

Imports System
Imports System.Globalization

Structure Point
    Public X As Long
    Public Y As Long
End Structure

' Koło W(x^2 + y^2) <= Ux + Vy, gdzie x i y liczymy od punktu Origin.
Structure Circle
    Public Origin As Point
    Public U As Long
    Public V As Long
    Public W As Long

    Function ContainsPoint(p As Point) As Boolean
        Dim x = p.X - Origin.X
        Dim y = p.Y - Origin.Y
        Return W * (x * x + y * y) <= U * x + V * y
    End Function
End Structure

Module Program
    Const Multiplier As Long = 48271
    Const Modulus As Long = 2147483647

    Function CreateDiameterCircle(a As Point, b As Point) As Circle
        Return New Circle With {
            .Origin = a, .U = b.X - a.X, .V = b.Y - a.Y, .W = 1
        }
    End Function

    Function CreateCircumcircle(a As Point, b As Point, c As Point) As Circle
        Dim bx = b.X - a.X
        Dim by = b.Y - a.Y
        Dim cx = c.X - a.X
        Dim cy = c.Y - a.Y
        Dim u = (bx * bx + by * by) * cy - (cx * cx + cy * cy) * by
        Dim v = (cx * cx + cy * cy) * bx - (bx * bx + by * by) * cx
        Dim w = bx * cy - by * cx
        ' Ujemne w odwróciłoby nierówność opisującą koło.
        Dim sign = Math.Sign(w)
        Return New Circle With {
            .Origin = a, .U = sign * u, .V = sign * v, .W = sign * w
        }
    End Function

    ' Tasuje za pomocą generatora Lehmera; 0 < seed < Modulus.
    Sub ShufflePoints(points As Point(), seed As Integer)
        Dim state As Long = seed
        For i = points.Length - 1 To 1 Step -1
            state = state * Multiplier Mod Modulus
            Dim j = CInt(state Mod (i + 1))
            Dim saved = points(i)
            points(i) = points(j)
            points(j) = saved
        Next
    End Sub

    ' Okrąg przez points(i) oraz points(j), który otacza punkty sprzed j.
    Function EncloseWithTwoPoints(
        points As Point(), i As Integer, j As Integer
    ) As Circle
        Dim result = CreateDiameterCircle(points(i), points(j))
        For k = 0 To j - 1
            If Not result.ContainsPoint(points(k)) Then
                result = CreateCircumcircle(points(i), points(j), points(k))
            End If
        Next
        Return result
    End Function

    ' Okrąg przez points(i), który otacza wszystkie wcześniejsze punkty.
    Function EncloseWithOnePoint(points As Point(), i As Integer) As Circle
        Dim result = CreateDiameterCircle(points(i), points(i))
        For j = 0 To i - 1
            If Not result.ContainsPoint(points(j)) Then
                result = EncloseWithTwoPoints(points, i, j)
            End If
        Next
        Return result
    End Function

    ' Zmienia kolejność punktów.
    Function FindEnclosingCircle(points As Point(), seed As Integer) As Circle
        ShufflePoints(points, seed)
        Dim result = CreateDiameterCircle(points(0), points(0))
        For i = 1 To points.Length - 1
            If Not result.ContainsPoint(points(i)) Then
                result = EncloseWithOnePoint(points, i)
            End If
        Next
        Return result
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim points(Integer.Parse(tokens(0)) - 1) As Point
        For i = 0 To points.Length - 1
            points(i).X = Long.Parse(tokens(2 * i + 1))
            points(i).Y = Long.Parse(tokens(2 * i + 2))
        Next

        With FindEnclosingCircle(points, seed:=1)
            Dim dx = .U / (2 * .W)
            Dim dy = .V / (2 * .W)
            Console.WriteLine($"{.Origin.X + dx:F4} {.Origin.Y + dy:F4}")
            Console.WriteLine($"{Double.Hypot(dx, dy):F4}")
        End With
    End Sub
End Module
